import type { JSX } from 'hono/jsx/jsx-runtime'
import {
  BookOpen,
  Building,
  CalendarClock,
  ClipboardList,
  Download,
  LandPlot,
  LayoutDashboard,
  LogOut,
  Mail,
  Settings,
  Shapes,
  TextCursorInput,
  TriangleAlert,
  Upload,
  Users
} from 'lucide-static'
import { Icon } from '../components'

const OVERVIEW_PATH = '/admin'

const LINK_GROUPS = [
  [
    { path: OVERVIEW_PATH, label: 'Overview', icon: LayoutDashboard },
    { path: '/admin/inspections', label: 'Inspections', icon: ClipboardList },
    { path: '/admin/schedules', label: 'Schedules', icon: CalendarClock },
    { path: '/admin/violations', label: 'Open violations', icon: TriangleAlert },
    { path: '/admin/sites', label: 'Sites', icon: Building },
    { path: '/admin/notifications', label: 'Notifications', icon: Mail }
  ],
  [
    { path: '/admin/library', label: 'Violation library', icon: BookOpen },
    { path: '/admin/types', label: 'Inspection types', icon: Shapes },
    { path: '/admin/fields', label: 'Custom fields', icon: TextCursorInput },
    { path: '/admin/map', label: 'Parcels and map', icon: LandPlot },
    { path: '/admin/people', label: 'People', icon: Users }
  ],
  [
    { path: '/admin/import', label: 'Import', icon: Upload },
    { path: '/admin/export', label: 'Export', icon: Download },
    { path: '/admin/settings', label: 'Agency settings', icon: Settings }
  ]
]

function isCurrentSection(linkPath: string, requestPath: string): boolean {
  return requestPath === linkPath || (linkPath !== OVERVIEW_PATH && requestPath.startsWith(`${linkPath}/`))
}

export function Navigation({ requestPath, userName }: { requestPath: string; userName: string }): JSX.Element {
  return (
    <nav id="navigation" class="navigation" popover="auto" aria-label="Back office">
      {LINK_GROUPS.map(links => (
        <ul>
          {links.map(({ path, label, icon }) => (
            <li>
              <a
                class="navigation-link"
                href={path}
                aria-current={isCurrentSection(path, requestPath) ? 'page' : undefined}
              >
                <Icon svg={icon} />
                {label}
              </a>
            </li>
          ))}
        </ul>
      ))}
      <form class="navigation-account" method="post" action="/admin/sign-out">
        <p>{userName}</p>
        <button class="navigation-link" type="submit">
          <Icon svg={LogOut} />
          Sign out
        </button>
      </form>
    </nav>
  )
}
