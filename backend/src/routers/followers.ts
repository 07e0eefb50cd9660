import * as followers from '@offmarket/shared/api/followers'
import { askToFollow, getFollow, unfollow } from '@offmarket/shared/api/landing'
import { announcementOf } from '../services/followers/announce'
import { followStateOf, requestFollow } from '../services/followers/following'
import { removeFollower, seenWithoutFollowing, stopFollowing } from '../services/followers/leaving'
import {
  changeFollower,
  changeMembers,
  createList,
  deleteList,
  listsOf,
  renameList,
} from '../services/followers/lists'
import { followersAsCsv, listFollowersOf, requireFollower } from '../services/followers/queries'
import { route, type App } from './route'

export function followerRoutes(app: App) {
  route(app, followers.listFollowers, ({ ctx, sellerId, query }) =>
    listFollowersOf(ctx, sellerId, query),
  )
  route(app, followers.exportFollowers, async ({ ctx, sellerId, query }) => ({
    csv: await followersAsCsv(ctx, sellerId, query),
  }))
  route(app, followers.getFollower, ({ ctx, sellerId, params }) =>
    requireFollower(ctx, sellerId, params.investorId),
  )
  route(app, followers.updateFollower, ({ ctx, sellerId, params, body }) =>
    changeFollower(ctx, sellerId, params.investorId, body),
  )
  route(app, followers.previewRemoval, async ({ ctx, sellerId, params }) => ({
    stillSees: await seenWithoutFollowing(ctx, sellerId, params.investorId),
  }))
  route(app, followers.removeFollower, ({ ctx, sellerId, params, query }) =>
    removeFollower(ctx, sellerId, params.investorId, query),
  )
  route(app, followers.getAnnouncement, ({ ctx, sellerId, params }) =>
    announcementOf(ctx, sellerId, params.id),
  )

  route(app, followers.listFollowerLists, async ({ ctx, sellerId }) => ({
    items: await listsOf(ctx, sellerId),
    nextCursor: null,
  }))
  route(app, followers.createFollowerList, ({ ctx, sellerId, body }) =>
    createList(ctx, sellerId, body.name),
  )
  route(app, followers.renameFollowerList, ({ ctx, sellerId, params, body }) =>
    renameList(ctx, sellerId, params.id, body.name),
  )
  route(app, followers.changeListMembers, ({ ctx, sellerId, params, body }) =>
    changeMembers(ctx, sellerId, params.id, body),
  )
  route(app, followers.deleteFollowerList, ({ ctx, sellerId, params }) =>
    deleteList(ctx, sellerId, params.id),
  )

  route(app, getFollow, ({ ctx, investorId, params }) => followStateOf(ctx, params.id, investorId))
  route(app, askToFollow, ({ ctx, investorId, params }) =>
    requestFollow(ctx, params.id, investorId),
  )
  route(app, unfollow, ({ ctx, investorId, params }) => stopFollowing(ctx, params.id, investorId))
}
