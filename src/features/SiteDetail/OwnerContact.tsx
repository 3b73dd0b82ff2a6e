import Mail from 'lucide-react-native/icons/mail'
import Phone from 'lucide-react-native/icons/phone'
import User from 'lucide-react-native/icons/user'
import type { ReactElement } from 'react'

import { RowGroup } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { showToast } from '@/components/Toast'
import type { Contact } from '@/domain/entities/records'
import { useServices } from '@/services'

/** Keeps the digits and a leading plus. An extension is dialed after a pause. */
export function createPhoneUrl(phone: string): string {
  const [number = '', extension] = phone.split(/\s*(?:ext\.?|x|#)\s*(?=\d)/i)

  return `tel:${number.replace(/[^\d+]/g, '')}${extension ? `,${extension.replace(/\D/g, '')}` : ''}`
}

/** Encoded, so that an address cannot add a subject or recipients. */
export function createEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`
}

export function OwnerContact({ contact }: { contact: Contact | null }): ReactElement {
  const { externalLinks } = useServices()
  const phone = contact?.phone
  const email = contact?.email

  function openUrl(url: string, failureMessage: string) {
    externalLinks.openUrl(url).catch(() => showToast(failureMessage, 'error'))
  }

  return (
    <RowGroup>
      <ListRow
        icon={User}
        title={contact?.name ?? 'No contact on record'}
        subtitle={email ? null : 'Reports can’t be emailed for this site.'}
      />
      {phone ? (
        <ListRow
          icon={Phone}
          title="Call"
          subtitle={phone}
          onPress={() => openUrl(createPhoneUrl(phone), 'This device can’t make calls.')}
        />
      ) : null}
      {email ? (
        <ListRow
          icon={Mail}
          title="Email"
          subtitle={email}
          onPress={() => openUrl(createEmailUrl(email), 'This phone has no mail app.')}
        />
      ) : null}
    </RowGroup>
  )
}
