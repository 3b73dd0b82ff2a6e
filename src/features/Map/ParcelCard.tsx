import { useRouter } from 'expo-router'
import Building from 'lucide-react-native/icons/building'
import type { ReactElement } from 'react'

import { RowGroup } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Text } from '@/components/Text'
import type { ParcelFeature } from '@/domain/entities/geo'

import { CardHeader } from './CardHeader'

export function ParcelCard({ parcel, onClose }: { parcel: ParcelFeature; onClose: () => void }): ReactElement {
  const router = useRouter()
  const { apn, address, sites } = parcel.properties

  return (
    <>
      <CardHeader title={`Parcel ${apn}`} subtitle={address || 'No address on record'} onClose={onClose} />
      {sites.length > 0 ? (
        <RowGroup>
          {sites.map(site => (
            <ListRow
              key={site.id}
              icon={Building}
              title={site.name}
              onPress={() => router.navigate(`/sites/${site.id}`)}
            />
          ))}
        </RowGroup>
      ) : (
        <Text variant="secondary" color="textSecondary">
          No site is linked to this parcel.
        </Text>
      )}
    </>
  )
}
