import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import PagerView from 'react-native-pager-view';

import { Pager } from '../Pager';

function createPager(pageIndex, onPageChange = jest.fn()) {
    return (
        <Pager pageIndex={pageIndex} onPageChange={onPageChange}>
            <Text key="first">First</Text>
            <Text key="second">Second</Text>
        </Pager>
    );
}

function swipeTo(position) {
    fireEvent(screen.UNSAFE_getByType(PagerView), 'pageSelected', { nativeEvent: { position } });
}

function spyOnSetPage() {
    return jest.spyOn(screen.UNSAFE_getByType(PagerView).instance, 'setPage').mockImplementation();
}

test('reports a swipe', () => {
    const onPageChange = jest.fn();
    render(createPager(0, onPageChange));
    swipeTo(1);
    expect(onPageChange).toHaveBeenCalledWith(1);
});

test('scrolls when pageIndex changes', () => {
    render(createPager(0));
    const setPage = spyOnSetPage();
    screen.rerender(createPager(1));
    expect(setPage).toHaveBeenCalledWith(1);
});

test('does not interrupt the swipe that changed pageIndex', () => {
    render(createPager(0));
    const setPage = spyOnSetPage();
    swipeTo(1);
    screen.rerender(createPager(1));
    expect(setPage).not.toHaveBeenCalled();
});
