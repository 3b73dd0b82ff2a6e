import { type InspectionTypeIcon, RADII } from '@placard/core'
import type { LucideIcon } from 'lucide-react-native'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import Droplets from 'lucide-react-native/icons/droplets'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import Fuel from 'lucide-react-native/icons/fuel'
import House from 'lucide-react-native/icons/house'
import Trash from 'lucide-react-native/icons/trash'
import Utensils from 'lucide-react-native/icons/utensils'
import WavesLadder from 'lucide-react-native/icons/waves-ladder'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { createStyles } from '@/hooks/useTheme'

import { Icon } from './Icon'

const ICONS: Record<InspectionTypeIcon, LucideIcon> = {
  general: ClipboardCheck,
  chemical: FlaskConical,
  tank: Fuel,
  food: Utensils,
  pool: WavesLadder,
  water: Droplets,
  waste: Trash,
  housing: House
}

export function InspectionTypeTile({ icon }: { icon: InspectionTypeIcon }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Icon icon={ICONS[icon]} size={22} />
    </View>
  )
}

const useStyles = createStyles(colors => ({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: RADII.control,
    height: 44,
    justifyContent: 'center',
    width: 44
  }
}))
