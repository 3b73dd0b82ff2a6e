import { formatSiteAddress, SPACING } from '@placard/core'
import { useRouter } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { RowGroup } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { ValueRow } from '@/components/ListRow'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import type { LocalInspectionStatus, Site } from '@/domain/entities/records'
import { SiteMap } from '@/features/Map/SiteMap'

export function SiteCard({ site, status }: { site: Site; status: LocalInspectionStatus }): ReactElement {
  const router = useRouter()
  const businessName = site.businessName === site.name ? null : site.businessName

  return (
    <RowGroup>
      <SiteMap site={site} status={status} />
      <Touchable
        accessibilityHint="Opens the site’s details"
        onPress={() => router.navigate(`/sites/${site.id}`)}
        style={styles.site}
        testID="site-link"
      >
        <View style={styles.texts}>
          <Text variant="cardTitle">{site.name}</Text>
          {businessName ? (
            <Text variant="secondary" color="textSecondary">
              {businessName}
            </Text>
          ) : null}
          <Text variant="secondary" color="textSecondary">
            {formatSiteAddress(site)}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Touchable>
      {site.cersId ? <ValueRow label="CERS ID" value={site.cersId} /> : null}
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  site: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md
  },
  texts: { flex: 1 }
})
