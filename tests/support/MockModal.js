import { createElement, useEffect, useEffectEvent } from "react";

/** Unlike the mock in React Native's preset, this one calls `onShow`. */
export default function MockModal({ visible = true, onShow, ...modalProps }) {
  const handleShow = useEffectEvent(() => onShow?.());

  useEffect(() => {
    if (visible) {
      handleShow();
    }
  }, [visible]);

  return visible ? createElement("Modal", modalProps) : null;
}
