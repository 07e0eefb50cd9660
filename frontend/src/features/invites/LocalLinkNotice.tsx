import { Notice } from '@/components/ui'

const LOOPBACK = /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])[:/]/

export const LocalLinkNotice = ({ url }: { url: string }) =>
  LOOPBACK.test(url) ? (
    <Notice
      tone="caution"
      message="Links open only on this computer. Buyers can open them once the server has a public address."
    />
  ) : null
