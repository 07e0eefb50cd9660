import type { Context } from '../context'

class Rehearsed<Result> extends Error {
  constructor(readonly result: Result) {
    super('Rolled back on purpose')
  }
}

/**
 * Runs `work` and rolls it back, so that a preview comes from the very code that saves.
 * Inside another transaction there would be nothing of its own to roll back: call it outside.
 */
export async function rehearse<Result>(ctx: Context, work: (tx: Context) => Promise<Result>) {
  try {
    return await ctx.transaction(async (tx) => {
      throw new Rehearsed(await work(tx))
    })
  } catch (error) {
    if (error instanceof Rehearsed) return error.result as Result
    throw error
  }
}
