import { describe, expect, it } from 'vitest'
import { channelsOf, PALETTES } from './colors'

function luminance(channels) {
  const [red, green, blue] = channels.map((channel) => {
    const share = channel / 255
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b)
  return (lighter + 0.05) / (darker + 0.05)
}

const tint = (color, ground, share = 0.1) =>
  color.map((channel, i) => channel * share + ground[i] * (1 - share))

describe.each(['dark', 'light'])('the %s palette meets WCAG AA', (scheme) => {
  const color = (token) => channelsOf(PALETTES[scheme][token])
  const meanings = ['accent', 'good', 'caution', 'bad']

  it.each(['heading', 'body', 'muted', ...meanings])('%s text on every ground', (text) => {
    for (const ground of ['screen', 'card', 'raised'].map(color)) {
      expect(contrast(color(text), ground)).toBeGreaterThanOrEqual(4.5)
      expect(contrast(color(text), tint(color(text), ground))).toBeGreaterThanOrEqual(4.5)
    }
  })

  it.each(['caution', 'accent', 'muted'])('%s text on the tint of caution', (text) => {
    const ground = tint(color('star'), color('screen'), 0.15)
    expect(contrast(color(text), ground)).toBeGreaterThanOrEqual(4.5)
  })

  it('stars on a card', () => {
    expect(contrast(color('star'), color('card'))).toBeGreaterThanOrEqual(3)
  })

  it.each(meanings)('text on a solid %s fill', (fill) => {
    expect(contrast(color('on-accent'), color(fill))).toBeGreaterThanOrEqual(4.5)
  })
})
