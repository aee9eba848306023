import {phrases} from '../phrase';

export const messages = phrases('color', {
  dolbyVisionIpt:
    'Dolby Vision profile {profile} is not Y′CbCr, so its colours can’t be read. The picture is shown in grey, as a guide only.',
  unknownMatrix:
    'Colours stored as {matrix} can’t be read. The picture is shown in grey, as a guide only.',
  black: 'Black',
  nearBlack: 'Near black',
  middleGray: 'Middle grey',
  skin: 'Light skin',
  nearWhite: 'Near white',
  white: 'White',
  referenceWhite: 'Reference white',
  highlight: 'Highlight',
  peak: 'Peak',
});
