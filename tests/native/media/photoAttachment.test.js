import { NavigationContainer } from "@react-navigation/native";
import { render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Provider } from "react-redux";

import PhotoAttachment from "../../../components/media/PhotoAttachment";
import { ServicesContext } from "../../../contexts/ServicesContext";
import { SheetQueueProvider } from "../../../contexts/SheetQueueContext";
import { ThemeProvider } from "../../../contexts/ThemeContext";
import FakeSafeAreaProvider from "../../../dev/fakes/FakeSafeAreaProvider";
import { getButton, pressButton } from "../../support/interactions";
import { advanceTime } from "../../support/renderApp";
import { startStubRuntime } from "../../support/stubRuntime";

function PhotoField({ initialPhotoId }) {
  const [photoId, setPhotoId] = useState(initialPhotoId);
  return <PhotoAttachment photoId={photoId} label="Oat milk" onChange={setPhotoId} />;
}

async function renderPhotoField({ initialPhotoId = null, responses } = {}) {
  const runtime = await startStubRuntime({ responses });
  render(
    <FakeSafeAreaProvider>
      <ServicesContext value={runtime.services}>
        <Provider store={runtime.store}>
          <ThemeProvider>
            <SheetQueueProvider>
              <NavigationContainer>
                <PhotoField initialPhotoId={initialPhotoId} />
              </NavigationContainer>
            </SheetQueueProvider>
          </ThemeProvider>
        </Provider>
      </ServicesContext>
    </FakeSafeAreaProvider>,
  );
  await advanceTime(0);
  return runtime;
}

test("a picked photo can be enlarged before it is uploaded", async () => {
  await renderPhotoField();
  await pressButton("Choose a photo");

  await pressButton("Photo: Oat milk");

  expect(getButton("Close photo")).toBeOnTheScreen();
});

test("removing the photo offers the pickers again", async () => {
  await renderPhotoField();
  await pressButton("Take a photo");

  await pressButton("Remove photo");

  expect(getButton("Choose a photo")).toBeOnTheScreen();
});

test("a denied camera offers Settings", async () => {
  const { services } = await renderPhotoField();
  services.media.setState({ cameraPermission: "denied" });
  await pressButton("Take a photo");

  await pressButton("Open Settings");

  expect(services.linking.getState().openedUrls).toEqual(["app-settings:"]);
});

test("a failed download is retried on a tap", async () => {
  const { responses } = await renderPhotoField({
    initialPhotoId: "photo-1",
    responses: { "GET /media/photo-1/photo": { status: 503 } },
  });
  responses["GET /media/photo-1/photo"] = { data: new ArrayBuffer(4) };

  await pressButton("The photo hasn’t loaded. Try again");

  expect(screen.getByRole("button", { name: "Photo: Oat milk", busy: false })).toBeOnTheScreen();
});
