import degree0 from '../../assets/tones/degree-0.wav';
import degree1 from '../../assets/tones/degree-1.wav';
import degree2 from '../../assets/tones/degree-2.wav';
import degree3 from '../../assets/tones/degree-3.wav';
import degree4 from '../../assets/tones/degree-4.wav';
import degree5 from '../../assets/tones/degree-5.wav';
import degree6 from '../../assets/tones/degree-6.wav';

/** The asset of each scale degree. `npm run generate:tones` writes the files. */
export const TONE_ASSETS = [degree0, degree1, degree2, degree3, degree4, degree5, degree6];
