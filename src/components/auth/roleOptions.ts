import { ROLE_LABELS } from '../../utils/format';

export const ROLE_OPTIONS = [
    { value: 'parent', label: ROLE_LABELS.parent, description: 'I track my own child', icon: 'human-male-child' },
    { value: 'guardian', label: ROLE_LABELS.guardian, description: 'I track a child in my care', icon: 'shield-account-outline' },
    {
        value: 'coach',
        label: ROLE_LABELS.coach,
        description: "I track players with their parents' permission",
        icon: 'whistle-outline',
    },
] as const;
