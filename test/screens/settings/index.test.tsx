import { loadSuites } from '../../loadSuites';

loadSuites(__dirname);
