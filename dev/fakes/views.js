import FakeDateTimePicker from "./FakeDateTimePicker";
import FakeSafeAreaProvider from "./FakeSafeAreaProvider";
import FakeStoreMap from "./FakeStoreMap";
import FakeVideoPlayer from "./FakeVideoPlayer";

export default {
  DateTimePicker: FakeDateTimePicker,
  StoreMap: FakeStoreMap,
  VideoPlayer: FakeVideoPlayer,
  SafeAreaProvider: FakeSafeAreaProvider,
};
