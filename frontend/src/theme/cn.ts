import { RADII, TYPE_SCALE } from '@offmarket/shared/design/preset'
import { clsx, type ClassValue } from 'clsx'
import { extendTailwindMerge } from 'tailwind-merge'

const merge = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(RADII) },
    classGroups: { 'font-size': [{ text: Object.keys(TYPE_SCALE) }] },
  },
})

/** Joins class names; where two set the same property, the later wins. */
export const cn = (...classes: ClassValue[]) => merge(clsx(classes))
