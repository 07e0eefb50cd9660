export { queryClient } from '../queryCache'
export { absoluteUrl, api } from './client'
export { refetchSubjects, setEndpointData, useEndpoint, useEndpointPages } from './reads'
export { useEndpointMutation } from './writes'
