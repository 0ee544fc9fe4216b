import type { ScreenProps } from '@src/navigation/params';
import { CodeStep } from './components/CodeStep';
import { CredentialsStep } from './components/CredentialsStep';
import { SwitchAccountStep } from './components/SwitchAccountStep';
import { useSignInFlow } from './hooks/useSignInFlow';

export const SignInScreen = ({ route }: ScreenProps<'SignIn'>) => {
    const flow = useSignInFlow(route.params?.mode ?? 'signIn');
    if (flow.pendingSignIn)
        return <SwitchAccountStep signIn={flow.pendingSignIn} onDone={flow.finishSignIn} />;
    return flow.isCodeSent ? (
        <CodeStep flow={flow} />
    ) : (
        <CredentialsStep key={flow.mode} flow={flow} />
    );
};
