import { router } from 'expo-router'
import { newId } from '@/services/ids'

export const openListing = (id: string) => router.push(`/listing/${id}`)

export const openEditor = (id: string) => router.push(`/listing/${id}/edit`)

/** The id is made here, so that a listing and its photos can begin with no network. */
export const openNewListing = () => router.push(`/listing/${newId()}/edit?new=1`)

export const openShare = (id: string) => router.push(`/share?listingId=${id}`)
