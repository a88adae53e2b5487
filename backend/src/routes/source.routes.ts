import * as source from '../controllers/source.controller';
import { route } from './route';

export const sourceRoutes = [
  route('addSource', source.add),
  route('listSources', source.list),
  route('getSourceSummary', source.summary),
  route('removeSource', source.remove),
  route('getSourceContent', source.content),
  route('getSourcesArchive', source.archive),
];
