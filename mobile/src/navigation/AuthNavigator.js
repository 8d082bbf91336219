import { StackNavigator } from './StackNavigator';
import { useSession } from '../context/SessionContext';
import { InvitationScreen, ResetPasswordScreen } from '../screens/auth/CodeScreens';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';

const SCREENS = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
  Invitation: InvitationScreen,
};

export function AuthNavigator() {
  const { hasExpired } = useSession();
  return <StackNavigator screens={SCREENS} initialRouteName={hasExpired ? 'SignIn' : 'Welcome'} />;
}
