import type { Account, OwnPlayer } from '../state/api';

export const ACCOUNT: Account = {
    id: 'account-1',
    phone: '+12025550142',
    role: 'parent',
    adultConfirmed: true,
    termsAccepted: true,
    isRegistered: true,
    isReviewer: false,
    pushEnabled: true,
};

export const PLAYER: OwnPlayer = {
    id: 'player-1',
    firstName: 'Sam',
    lastName: 'Rivera',
    birthYear: 2014,
    bornAfterMay1: false,
    divisionOverride: null,
    homeState: 'TX',
    division: '12U',
    displayName: 'Sam R.',
    publicName: null,
    isNameChangePending: false,
    isHidden: false,
    homeRunCount: 0,
    pendingCount: 0,
    cardCount: 0,
    longestFt: null,
};
