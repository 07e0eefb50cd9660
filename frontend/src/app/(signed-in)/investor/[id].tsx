export { InvestorScreen as default } from '@/screens/InvestorScreen'
