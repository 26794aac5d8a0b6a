import { addRecitation } from '../audio/add-recitation';

await addRecitation(process.argv.slice(2));
