import { serve } from '../serve';
import { settings } from '../settings';

await serve({ app: 'dist', audio: settings.audioLibrary });
