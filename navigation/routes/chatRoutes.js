import MessageThreadScreen from "../../screens/MessageThreadScreen";
import ThreadListScreen from "../../screens/ThreadListScreen";
import ThreadPickerScreen from "../../screens/ThreadPickerScreen";

export default {
  MessageThread: { component: MessageThreadScreen },
  ThreadList: { component: ThreadListScreen },
  ThreadPicker: { component: ThreadPickerScreen },
};
