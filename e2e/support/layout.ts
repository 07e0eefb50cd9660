// These functions run inside the page, so each stands alone.

/** Names the text and controls that a user could not read or reach at the present size. */
export function findCutOff(): string[] {
  const SLACK = 1.5
  const LEAST_READABLE_WIDTH = 20
  const root = document.documentElement
  const found = new Set<string>()
  if (root.scrollWidth > root.clientWidth) found.add('The page scrolls sideways')

  function isCutOff(box: DOMRect, from: Element | null) {
    let [checkX, checkY] = [true, true]
    for (let holder = from; holder && holder !== document.body; holder = holder.parentElement) {
      const style = getComputedStyle(holder)
      const edge = holder.getBoundingClientRect()
      const scrollsY = /auto|scroll/.test(style.overflowY)
      // Hidden for the eye and kept for screen readers.
      if (style.position === 'absolute' && edge.width <= 1) return false
      if (style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none') {
        if (edge.width < Math.min(box.width - SLACK, LEAST_READABLE_WIDTH)) return true
        box = edge
      }
      // A strip that is meant to scroll sideways, unlike a list that has become too wide.
      const isStrip = !scrollsY || holder.scrollHeight <= holder.clientHeight
      if (/auto|scroll/.test(style.overflowX) && isStrip) checkX = false
      if (scrollsY) checkY = false
      const pastX = box.left < edge.left - SLACK || box.right > edge.right + SLACK
      // A line's box is taller than its letters.
      const spare = box.height / 4
      const pastY = box.top < edge.top - spare || box.bottom > edge.bottom + spare
      const isDrawn = parseFloat(style.borderRightWidth) > 0
      if (checkX && pastX && (style.overflowX !== 'visible' || isDrawn)) return true
      if (checkY && pastY && style.overflowY !== 'visible') return true
      if (style.position === 'fixed') break
    }
    return checkX && (box.left < -SLACK || box.right > root.clientWidth + SLACK)
  }

  const isShown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[aria-hidden="true"], [inert]')

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
  const range = document.createRange()
  while (texts.nextNode()) {
    const { parentElement, textContent } = texts.currentNode
    if (!parentElement || !textContent?.trim() || !isShown(parentElement)) continue
    range.selectNodeContents(texts.currentNode)
    // A space at the end of a line may hang past the edge.
    const box = /pre-wrap/.test(getComputedStyle(parentElement).whiteSpace)
      ? parentElement.getBoundingClientRect()
      : range.getBoundingClientRect()
    if (isCutOff(box, parentElement)) found.add(textContent.slice(0, 60))
  }
  for (const control of document.querySelectorAll('button, a, input, textarea, [role="button"]')) {
    if (isShown(control) && isCutOff(control.getBoundingClientRect(), control.parentElement))
      found.add(control.ariaLabel ?? control.textContent.slice(0, 60))
  }
  return [...found]
}

/**
 * Scales text and line heights as a phone's font setting does, leaving every other size alone.
 * react-native-web drops the props that cap the scale, so they are read from React's own tree.
 */
export function scaleText(scale: number) {
  interface Fiber {
    return: Fiber | null
    stateNode: unknown
    memoizedProps?: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean }
  }
  function scaleOf(element: Element) {
    const own = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))
    for (let fiber = (own?.[1] as Fiber | undefined)?.return; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
      if (allowFontScaling === false) return 1
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier)
      if (fiber.stateNode instanceof HTMLDivElement) break
    }
    return scale
  }

  const elements = [...document.body.querySelectorAll<HTMLElement>('*')]
  for (const element of elements.filter(({ dataset }) => dataset.unscaled)) {
    Object.assign(element.style, JSON.parse(element.dataset.unscaled ?? ''))
    delete element.dataset.unscaled
  }
  if (scale === 1) return
  const sizes = elements
    .filter(
      (element) =>
        element.matches('input, textarea, select') ||
        [...element.childNodes].some((child) => child instanceof Text),
    )
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element)
      return { element, fontSize, lineHeight }
    })
  for (const { element, fontSize, lineHeight } of sizes) {
    const { style } = element
    const times = scaleOf(element)
    element.dataset.unscaled = JSON.stringify({
      fontSize: style.fontSize,
      lineHeight: style.lineHeight,
    })
    style.fontSize = `${parseFloat(fontSize) * times}px`
    if (lineHeight !== 'normal') style.lineHeight = `${parseFloat(lineHeight) * times}px`
  }
}

/** How much taller the window must be to show all of the topmost screen or sheet. */
export function hiddenHeight() {
  const top = [...document.querySelectorAll('[aria-modal="true"], dialog[open]')].at(-1)
  const scrollers = [...(top ?? document).querySelectorAll('*')].filter(
    (element) =>
      element === document.documentElement ||
      /auto|scroll/.test(getComputedStyle(element).overflowY),
  )
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight))
}

/** Waits for fonts, transitions and the layout that follows a resize. Spinners never end. */
export async function settle() {
  await document.fonts.ready
  for (let frames = 0; frames < 3; frames++) await new Promise(requestAnimationFrame)
  const ending = document
    .getAnimations()
    .filter((animation) => animation.effect?.getComputedTiming().endTime !== Infinity)
  await Promise.allSettled(ending.map((animation) => animation.finished))
}
