import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ListRow } from '@/components/ListRow'
import { Touchable } from '@/components/Touchable'
import { createStyles } from '@/hooks/useTheme'

type Props = { icon: LucideIcon; title: string; subtitle: string; isOn: boolean; onChange: (isOn: boolean) => void }

/** The whole row is the switch, because the platform's own is smaller than the 48 pt target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactElement {
  const styles = useStyles()

  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  )
}

const useStyles = createStyles(colors => ({
  track: { backgroundColor: colors.inputBorder, borderRadius: 15, padding: 3, width: 50 },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { backgroundColor: colors.surface, borderRadius: 12, height: 24, width: 24 }
}))
