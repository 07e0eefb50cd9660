interface Place {
  city: string
  region: string
  postalCode?: string
}

/** "Tulsa, OK 74104", or as much of it as is known. */
export const areaOf = ({ city, region, postalCode }: Place) =>
  [city, [region, postalCode].filter(Boolean).join(' ')].filter(Boolean).join(', ')
