import {Screen} from '../../components/Screen';

export const ComicPage = () => <Screen title="ComicPage" />;
