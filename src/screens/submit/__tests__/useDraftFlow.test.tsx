import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { Provider } from 'react-redux';

import { launchApp } from '../../../state/drafts/__tests__/testApp';
import type { Draft } from '../../../state/drafts/draftSchema';
import { selectDraft } from '../../../state/drafts/draftsSlice';
import { useAppSelector } from '../../../state/hooks';
import { useDraftFlow } from '../useDraftFlow';

jest.useFakeTimers();

function Flow({ draft }: { draft: Draft }) {
    useDraftFlow(draft);
    return null;
}

async function openFlow(fields: Partial<Draft>) {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await launchApp();
    const draftId = await app.createDraft([], fields);

    function DraftRoute() {
        const draft = useAppSelector((state) => selectDraft(state, draftId));
        return draft && <Flow draft={draft} />;
    }
    renderRouter(
        { index: () => null, draft: DraftRoute },
        { wrapper: ({ children }) => <Provider store={app.store}>{children}</Provider> }
    );
    act(() => router.push('/draft'));

    return {
        getStep: () => app.getDraft(draftId)?.step,
        // The system calls the latest listener first.
        pressBack: () => act(async () => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 })),
    };
}

test("Android's back button goes back one step at a time", async () => {
    const flow = await openFlow({ step: 'media' });

    await flow.pressBack();
    expect(flow.getStep()).toBe('pins');
    await flow.pressBack();

    expect(flow.getStep()).toBe('ballpark');
});

test("Android's back button leaves the flow from the first step and keeps the draft", async () => {
    const flow = await openFlow({ step: 'player' });

    await flow.pressBack();

    expect(screen.getPathname()).toBe('/');
    expect(flow.getStep()).toBe('player');
});

test("Android's back button returns to the review while editing a stored home run", async () => {
    const flow = await openFlow({ step: 'pins', homeRunId: 'home-run-1' });

    await flow.pressBack();

    expect(flow.getStep()).toBe('review');
});
