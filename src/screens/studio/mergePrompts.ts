const KEEP_IT_TRUE =
  'Lay the transparent overlay on top last, exactly as it is: do not redraw, move or change any number, word or line in it.';

export const MERGE_PROMPTS = [
  {
    name: 'You and the view',
    text: `Place the person from my first photo in the landscape of my second. Match the light and shadows, and leave their face, body and clothes as they are. ${KEEP_IT_TRUE}`,
  },
  {
    name: 'Race poster',
    text: `Turn my photos into one screen-printed race poster with bold shapes and three flat colours. Keep me recognisable, and add no lettering. ${KEEP_IT_TRUE}`,
  },
  {
    name: 'Double exposure',
    text: `Make a double exposure: fill the outline of the person in my first photo with the scenery of my second, against a dark, plain ground. ${KEEP_IT_TRUE}`,
  },
];
