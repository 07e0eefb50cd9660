import { router } from 'expo-router'

const forPerson = (investorId?: string) => (investorId ? `?investorId=${investorId}` : '')

export const openAccess = (listingId: string) => router.push(`/listing/${listingId}/access`)

export const openViewAs = (listingId: string, investorId?: string) =>
  router.push(`/listing/${listingId}/view-as${forPerson(investorId)}`)

export const openLog = (listingId: string, investorId?: string) =>
  router.push(`/listing/${listingId}/log${forPerson(investorId)}`)

export const openInvestor = (investorId: string) => router.push(`/investor/${investorId}`)

export const openShare = (listingId: string) => router.push(`/share?listingId=${listingId}`)
