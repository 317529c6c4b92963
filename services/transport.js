import { getAdapter } from "axios";
import { io } from "socket.io-client";

import { API_URL } from "../config/environment";

export default {
  apiUrl: API_URL,
  sendHttpRequest: getAdapter("xhr"),
  createSocket: io,
};
