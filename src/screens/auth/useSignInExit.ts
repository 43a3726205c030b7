import { router, useNavigation } from 'expo-router';
import { Keyboard } from 'react-native';

interface SignInExit {
    /** Returns to the screen that opened sign-in. */
    closeSignIn: () => void;
    /** The same, except that a new account coming from a tab goes to My Players, since every tab first needs a player. */
    finishRegistration: () => void;
}

export function useSignInExit(): SignInExit {
    const rootStack = useNavigation().getParent();

    function closeSignIn(): void {
        Keyboard.dismiss();
        rootStack?.goBack();
    }

    function finishRegistration(): void {
        if (rootStack?.getState().routes.at(-2)?.name === '(tabs)') {
            router.dismissTo('/my-players');
        } else {
            closeSignIn();
        }
    }

    return { closeSignIn, finishRegistration };
}
