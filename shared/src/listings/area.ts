interface Place {
  city: string
  region: string
  postalCode?: string
}

/** A keyboard makes "Ok" of a state's code. */
const stateOf = (region: string) => (region.length === 2 ? region.toUpperCase() : region)

/** "Tulsa, OK 74104", or as much of it as is known. */
export const areaOf = ({ city, region, postalCode }: Place) =>
  [city, [stateOf(region), postalCode].filter(Boolean).join(' ')].filter(Boolean).join(', ')
