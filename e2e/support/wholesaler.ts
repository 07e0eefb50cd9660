import { askForAddress, getInvestorListing } from '@offmarket/shared/api/access'
import {
  changeListMembers,
  createFollowerList,
  updateFollower,
} from '@offmarket/shared/api/followers'
import { ask, followedSeller, join, publish, say } from '../../backend/test/access/scene'
import { linkOf, narrow } from '../../backend/test/invites/support'
import { uploadDocument } from '../../backend/test/support/media'
import type { Product } from './index'

export const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh'
export const LONG_TITLE = 'Fire-damaged fourplex with a detached garage near the university'
export const LONG_LABEL = 'Thursday evening real estate investors’ meetup, north side'
const OTHER_NAMES = ['王小明', 'محمد عبد الرحمن', 'Олександра Шевченко', 'Bo Diaz']

/** A seller with something on every screen, much of it too long or not in Latin letters. */
export async function busyWholesaler(product: Product) {
  const { seller, followers, link } = await followedSeller(product, LONG_NAME, ...OTHER_NAMES)
  const [max, wang, mohamed] = followers
  const [listing, cabin, waiting, stranger] = await Promise.all([
    publish(seller, { title: LONG_TITLE, visibility: 'followers', beds: 8, arv: 410_000_00 }),
    publish(seller, { title: 'Lake cabin' }),
    product.verifiedInvestor({ displayName: 'Bartholomew Oyelaran-Fitzgerald III' }),
    product.verifiedInvestor({ displayName: 'Nguyễn Thị Phương Thảo' }),
  ])
  const params = { id: listing.id }
  const [meetup, list, document] = await Promise.all([
    linkOf(seller, listing, { label: LONG_LABEL, needsApproval: true, maxJoins: 1500 }),
    seller.call(createFollowerList, { body: { name: 'Cash buyers who close within ten days' } }),
    uploadDocument(seller, listing.id, { fileName: 'Fourplex_deal_sheet_final_v12_signed.pdf' }),
    seller.call(updateFollower, {
      params: { investorId: max.id },
      body: {
        note: 'Pays cash and likes small multi-family. Never call before ten in the morning.',
      },
    }),
  ])
  await narrow(seller, listing, { address: 'approved', watermark: true })
  await Promise.all([
    join(waiting, meetup),
    seller.call(changeListMembers, { params: { id: list.id }, body: { add: [max.id, wang.id] } }),
    ...[max, wang].map(async (investor) => {
      await investor.call(getInvestorListing, { params })
      await investor.call(askForAddress, { params })
    }),
    ask(mohamed, listing, 'هل العقار ما زال متاحًا؟'),
  ])
  const talk = await ask(max, listing, 'Is it still available?')
  await say(seller, talk, 'It is. The numbers are attached.', document.id)
  await say(max, talk, `Comparable sales: https://example.com/${'comparable-sales/'.repeat(4)}`)
  await say(max, talk, 'Wire the deposit to routing number 021000021, account 123456789.')
  const unanswered = await ask(stranger, cabin)
  return { seller, max, wang, listing, link, meetup, talk, unanswered }
}
