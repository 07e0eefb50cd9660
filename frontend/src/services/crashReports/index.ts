export { noteFailedRequest } from './failedRequests'
export { reportCrash, startCrashReports } from './reporter'
