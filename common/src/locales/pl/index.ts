import { assemble } from '../assemble';
import * as areas from './areas';

export default assemble(areas);
