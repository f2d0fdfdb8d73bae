const CUES = new Map(
  Object.entries({
    Squats: 'Sit back as if onto a chair, heels down, and stand up.',
    'Glute bridges': 'Lie on your back, knees bent, and lift your hips.',
    'Calf raises': 'Rise onto your toes, then lower slowly.',
    Plank: 'Hold a straight line on your forearms and toes, or knees.',
    'Reverse lunges': 'Step back, lower that knee, and change legs.',
    'Bird dogs': 'On all fours, reach out one arm and the opposite leg.',
    'Side plank': 'Lie on one forearm and lift your hips into a line.',
    'Step-ups': 'Step onto a stair and down again, changing legs.',
    'Dead bugs': 'On your back, limbs up, lower one arm and the opposite leg.',
    'Press-ups': 'Lower your chest to the floor, or to a wall, and push away.',
    'Ankle circles': 'Lift one foot, draw slow circles, and change feet.',
    'Leg swings': 'Hold a wall and swing each leg loosely to and fro.',
    'Calf stretch': 'Lean on a wall with that leg back and its heel down.',
    'Hip flexor stretch': 'Kneel on that knee and ease your hips forward.',
    'Hamstring stretch':
      'Put one heel forward and lean over it with a long back.',
    'Figure-four stretch':
      'On your back, cross an ankle over a knee and draw it in.',
    'Cat and cow': 'On all fours, slowly round your back, then arch it.',
    'Downward dog': 'From all fours, lift your hips up and back.',
    'Low lunge': 'Step one foot forward, rest the back knee, and sink gently.',
    'Child’s pose':
      'Kneel, sit on your heels, and stretch your arms along the floor.',
  }),
);

/** How to do an exercise, on either side and in any round.  */
export const cueOfExercise = (name: string) =>
  CUES.get(name.replace(/(, left|, right)?( \d+ of \d+)?$/, ''));
