import { router } from 'expo-router'
import { newListingId } from '@/services/listingCache'

export const openListing = (id: string) => router.push(`/listing/${id}`)

export const openEditor = (id: string) => router.push(`/listing/${id}/edit`)

export const openNewListing = () => router.push(`/listing/${newListingId()}/edit?new=1`)

export const openShare = (id: string) => router.push(`/share?listingId=${id}`)
