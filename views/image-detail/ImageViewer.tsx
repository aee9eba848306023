import {Screen} from '../../components/Screen';

export const ImageViewer = () => <Screen title="ImageViewer" />;
