import { lazy } from 'react'
import { Route, Switch } from 'wouter'
import InvitePage from './pages/InvitePage'

// Only the page that an invite link opens belongs in the first load.
const HomePage = lazy(() => import('./pages/HomePage'))
const SignInPage = lazy(() => import('./pages/SignInPage'))
const AccountPage = lazy(() => import('./pages/AccountPage'))
const ListingPage = lazy(() => import('./pages/ListingPage'))
const ConversationPage = lazy(() => import('./pages/ConversationPage'))
const SellerPage = lazy(() => import('./pages/SellerPage'))
const NotFoundPage = lazy(() => import('./pages/NotFoundPage'))

export function Routes() {
  return (
    <Switch>
      <Route path="/i/:slug" component={InvitePage} />
      <Route path="/buyer" component={HomePage} />
      <Route path="/buyer/sign-in" component={SignInPage} />
      <Route path="/buyer/account" component={AccountPage} />
      <Route path="/buyer/listings/:id" component={ListingPage} />
      <Route path="/buyer/conversations/:id" component={ConversationPage} />
      <Route path="/buyer/sellers/:id" component={SellerPage} />
      <Route component={NotFoundPage} />
    </Switch>
  )
}
