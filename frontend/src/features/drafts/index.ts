export { EditChip, EditNotice, editSummary } from './EditStatus'
export { discardEdit, hasEdit, useEdit, useStrandedIds } from './store'
export { syncNow, useDraftSync } from './sync'
export { useWorkingCopy, type WorkingCopy } from './useWorkingCopy'
