const player = { play: jest.fn(), pause: jest.fn() };

export { View as VideoView } from "react-native";
export const useVideoPlayer = jest.fn(() => player);
