import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { lightTheme } from '../../../styles';
import { PagedList, QueryView, Skeleton, Text } from '..';

// An icon whose font is not loaded updates after the test has ended.
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('expo-router', () => ({ useIsFocused: () => true, useScrollToTop: jest.fn() }));

const SERVER_ERROR = { isError: true, error: { status: 500, code: 'internal_error' } };

function renderThemed(element) {
    render(<PaperProvider theme={lightTheme}>{element}</PaperProvider>);
}

function renderQueryView(query) {
    renderThemed(
        <QueryView query={query} skeleton={<Skeleton />} notFound={<Text>Gone</Text>}>
            {(data) => <Text>{data}</Text>}
        </QueryView>
    );
}

function renderPagedList(queryFields) {
    const query = { hasNextPage: true, fetchNextPage: jest.fn(), ...queryFields };
    renderThemed(<PagedList query={query} items={['Row']} renderItem={({ item }) => <Text>{item}</Text>} skeleton={null} />);
    return query;
}

beforeEach(() => jest.useFakeTimers());

test('QueryView shows a progress indicator while loading', () => {
    renderQueryView({ isFetching: true });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('QueryView refetches on Retry', () => {
    const refetch = jest.fn();
    renderQueryView({ ...SERVER_ERROR, refetch });
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(refetch).toHaveBeenCalledTimes(1);
});

test('QueryView keeps cached data when a refetch fails', () => {
    renderQueryView({ ...SERVER_ERROR, currentData: 'Cached' });
    expect(screen.getByText('Cached')).toBeOnTheScreen();
});

test('QueryView drops cached data that the server no longer has', () => {
    renderQueryView({ isError: true, error: { status: 404, code: 'not_found' }, currentData: 'Cached' });
    expect(screen.getByText(/Gone|Cached/)).toHaveTextContent('Gone');
});

test.each([
    ['idle', {}, 1],
    ['already fetching', { isFetching: true }, 0],
    ['on its last page', { hasNextPage: false }, 0],
])('PagedList that is %s handles the end of the list', (_description, queryFields, expectedFetchCount) => {
    const { fetchNextPage } = renderPagedList(queryFields);
    fetchNextPage.mockClear();
    screen.UNSAFE_getByType(FlashList).props.onEndReached();
    expect(fetchNextPage).toHaveBeenCalledTimes(expectedFetchCount);
});

test('PagedList offers Retry for a failed next page', () => {
    const { fetchNextPage } = renderPagedList({ ...SERVER_ERROR, isFetchNextPageError: true });
    fetchNextPage.mockClear();
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('PagedList shows the refresh indicator until a pull has refetched', async () => {
    let resolveRefetch;
    renderPagedList({ refetch: () => new Promise((resolve) => (resolveRefetch = resolve)) });
    const getRefreshProps = () => screen.UNSAFE_getByType(FlashList).props.refreshControl.props;

    act(() => void getRefreshProps().onRefresh());
    expect(getRefreshProps().refreshing).toBe(true);

    await act(async () => resolveRefetch());
    expect(getRefreshProps().refreshing).toBe(false);
});
