export { LevelChip } from './LevelChip'
export { MonthChart } from './MonthChart'
export { ReputationFigures } from './ReputationFigures'
export { StarBars } from './StarBars'
