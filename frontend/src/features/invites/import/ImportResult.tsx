import type { ImportedLink } from '@offmarket/shared/api/invites'
import { linksAsCsv } from '@offmarket/shared/invites/buyer-list'
import { listOfNames } from '@offmarket/shared/invites/wording'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Button, Notice, Screen } from '@/components/ui'
import { countOf } from '@/services/format'
import { saveFile } from '@/services/sharing'
import { toast } from '@/services/toast'
import { LocalLinkNotice } from '../LocalLinkNotice'

const NAMES_SHOWN = 5

interface ImportResultProps {
  links: ImportedLink[]
  /** A batch sent twice finds its own links, which cannot be told from older ones. */
  interrupted: boolean
  listingId?: string
  children: ReactNode
}

export function ImportResult({ links, interrupted, listingId, children }: ImportResultProps) {
  const having = (outcome: ImportedLink['outcome']) =>
    links.filter((link) => link.outcome === outcome)
  const ended = having('ended')
  const reused = interrupted ? 0 : having('existing').length
  const save = () =>
    saveFile({ name: 'personal-links', kind: 'csv', content: linksAsCsv(links) }).catch(
      (error: Error) => toast.failure(error),
    )
  return (
    <Screen
      title="Import a buyer list"
      footer={
        <>
          <Button label="Save the links as CSV" icon="download" onPress={save} />
          <Button
            kind="ghost"
            size="small"
            label="See the links"
            onPress={() => router.push({ pathname: '/invites', params: { listingId } })}
          />
        </>
      }
    >
      <Notice
        tone="good"
        title={`${countOf(links.length - ended.length, 'personal link')} ready`}
        message={`${reused > 0 ? `${countOf(reused, 'buyer')} had one already. ` : ''}Nothing has been sent. Save the spreadsheet and send each buyer their link, for example by mail merge.`}
      />
      {ended.length > 0 && (
        <Notice
          tone="caution"
          title={`${countOf(ended.length, 'buyer')} left out`}
          message={`Their link was revoked or has expired: ${listOfNames({ count: ended.length, first: ended.slice(0, NAMES_SHOWN).map((link) => link.email) })}. To let one back in, make them a new personal link.`}
        />
      )}
      <LocalLinkNotice url={links.find((link) => link.url)?.url ?? ''} />
      {children}
    </Screen>
  )
}
