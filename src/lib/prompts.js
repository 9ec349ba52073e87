export const MAX_RATING = 5;
export const MAX_NOTE_LENGTH = 10_000;

/** The twelve prompts in tour order. `icon` is an Ionicons name. */
export const PROMPTS = [
    {
        key: 'firstImpression',
        title: 'First Impression',
        shortTitle: 'Arrival',
        hint: 'What did you notice first?',
        icon: 'eye-outline',
    },
    {
        key: 'tour',
        title: 'The Tour',
        shortTitle: 'Tour',
        hint: 'What did your guide show, or skip?',
        icon: 'walk-outline',
    },
    {
        key: 'academics',
        title: 'Academics',
        shortTitle: 'Academics',
        hint: 'Who teaches, and how big are classes?',
        icon: 'school-outline',
    },
    {
        key: 'housing',
        title: 'Housing & Campus Life',
        shortTitle: 'Housing',
        hint: 'Would you feel safe and at home?',
        icon: 'bed-outline',
    },
    {
        key: 'dining',
        title: 'Dining',
        shortTitle: 'Dining',
        hint: 'Could you eat here every day?',
        icon: 'restaurant-outline',
    },
    {
        key: 'social',
        title: 'Social Scene',
        shortTitle: 'Social',
        hint: 'What do people do on a Saturday?',
        icon: 'people-outline',
    },
    {
        key: 'athletics',
        title: 'Athletics & Spirit',
        shortTitle: 'Athletics',
        hint: 'Do students show up for games?',
        icon: 'trophy-outline',
    },
    {
        key: 'location',
        title: 'Location & Surroundings',
        shortTitle: 'Location',
        hint: "What's within a ten-minute walk?",
        icon: 'map-outline',
    },
    {
        key: 'cost',
        title: 'Cost & Value',
        shortTitle: 'Cost',
        hint: 'Is it worth the price after aid?',
        icon: 'wallet-outline',
    },
    {
        key: 'career',
        title: 'Career & Future',
        shortTitle: 'Career',
        hint: 'Where do graduates end up?',
        icon: 'briefcase-outline',
    },
    {
        key: 'feeling',
        title: 'The Feeling',
        shortTitle: 'Feeling',
        hint: 'Can you picture yourself here?',
        icon: 'heart-outline',
    },
    {
        key: 'verdict',
        title: 'Final Verdict',
        shortTitle: 'Verdict',
        hint: 'Biggest pro, biggest con: will you apply?',
        icon: 'flag-outline',
    },
];

export const PROMPT_KEYS = PROMPTS.map(prompt => prompt.key);

export const RATING_LABELS = { 1: 'Poor', 2: 'Fair', 3: 'Good', 4: 'Great', 5: 'Loved it' };

export const RATINGS = [1, 2, 3, 4, 5];

/** The radar axes, clockwise from the top. */
export const DIMENSIONS = [
    { key: 'academics', title: 'Academics', promptKeys: ['academics', 'career'] },
    { key: 'campusLife', title: 'Campus Life', promptKeys: ['housing', 'dining', 'athletics'] },
    { key: 'social', title: 'Social', promptKeys: ['social', 'tour'] },
    { key: 'setting', title: 'Setting', promptKeys: ['location', 'firstImpression'] },
    { key: 'value', title: 'Value', promptKeys: ['cost'] },
];

/** Photo groups in display order; `null` is the group added from the header. */
export const PHOTO_GROUP_KEYS = [null, ...PROMPT_KEYS];

/** Returns the title of a prompt, or of the header photo group when promptKey is null. */
export function getPromptTitle(promptKey) {
    return promptKey === null
        ? 'Around campus'
        : PROMPTS.find(({ key }) => key === promptKey).title;
}
