import { Linking } from 'react-native';

import { useToast } from '../components/common';
import { selectApiUrl } from '../state/config/configSlice';
import { useAppSelector } from '../state/hooks';

/** Returns a function that opens an absolute URL, or a path on the Big Fly server, in the browser. */
export function useOpenWebPage(): (pathOrUrl: string) => void {
    const apiUrl = useAppSelector(selectApiUrl);
    const showToast = useToast();

    return (pathOrUrl) => {
        const url = pathOrUrl.startsWith('/') ? apiUrl + pathOrUrl : pathOrUrl;
        Linking.openURL(url).catch(() => showToast("We couldn't open a browser on this phone.", { tone: 'danger' }));
    };
}
