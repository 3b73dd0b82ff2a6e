import { SPACING } from '@placard/core'
import { useLocalSearchParams } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import { Fragment, type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Card, RowGroup } from '@/components/Card'
import { ValueRow } from '@/components/ListRow'
import { Row } from '@/components/Row'
import { ActionBar, Screen, ScreenScrollView } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SectionLabel } from '@/components/SectionLabel'
import { Text } from '@/components/Text'
import { DirectionsButton } from '@/features/Map/DirectionsButton'
import { SiteMap } from '@/features/Map/SiteMap'
import { OpenViolationList } from '@/features/OpenViolations/OpenViolationList'
import { UnscheduledVisitSheet } from '@/features/UnscheduledVisit/UnscheduledVisitSheet'
import { useGoBack } from '@/hooks/useGoBack'

import { formatFullAddress, getSiteSections } from './getSiteSections'
import { OwnerContact } from './OwnerContact'
import { SiteFallback } from './SiteFallback'
import { CurrentInspections, InspectionHistory } from './SiteInspections'
import { useSite } from './useSite'

export function SiteDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const state = useSite(id)
  const goBack = useGoBack()
  const [isVisitSheetOpen, setIsVisitSheetOpen] = useState(false)

  if (state.kind !== 'loaded') return <SiteFallback title="Site" state={state} />
  const { site, settings } = state

  return (
    <Screen>
      <ScreenHeader title={site.name} subtitle="Site details" onBack={goBack} />
      <ScreenScrollView>
        <Card isFlush>
          <SiteMap site={site} height={168} />
          <View style={styles.summary}>
            <View>
              <Text variant="cardTitle" selectable>
                {site.name}
              </Text>
              {site.businessName ? (
                <Text variant="secondary" color="textSecondary" selectable>
                  {site.businessName}
                </Text>
              ) : null}
              <Text variant="secondary" color="textSecondary" selectable>
                {formatFullAddress(site)}
              </Text>
            </View>
            <Row>
              <DirectionsButton destination={site} />
            </Row>
          </View>
        </Card>
        <OpenViolationList history={site.history} />
        <CurrentInspections site={site} />
        <SectionLabel label="Owner" />
        <OwnerContact contact={site.ownerContact} />
        {getSiteSections(site, settings.fieldDefinitions).map(({ title, rows }) => (
          <Fragment key={title}>
            <SectionLabel label={title} />
            <RowGroup>
              {rows.map(({ key, label, text }) => (
                <ValueRow
                  key={key}
                  label={label}
                  value={
                    text || (
                      <Text variant="secondary" color="textSecondary">
                        Not recorded
                      </Text>
                    )
                  }
                />
              ))}
            </RowGroup>
          </Fragment>
        ))}
        <InspectionHistory site={site} settings={settings} />
      </ScreenScrollView>
      <ActionBar>
        <Button label="Unscheduled visit" icon={Plus} isExpanded onPress={() => setIsVisitSheetOpen(true)} />
      </ActionBar>
      {isVisitSheetOpen ? <UnscheduledVisitSheet siteId={site.id} onClose={() => setIsVisitSheetOpen(false)} /> : null}
    </Screen>
  )
}

const styles = StyleSheet.create({ summary: { gap: SPACING.md, padding: 14 } })
