import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { View } from 'react-native';
import { App } from '../../../src/app/App';
import { runAction } from '../../support/renderApp';

/**
 * Renders the app and returns an array that receives the result of `readFrame` at every commit,
 * before that commit's effects can correct what it shows.
 */
export async function recordFrames(phone, readFrame) {
  const frames = [];
  // `screen` is undefined during the first render, so the app mounts in the second.
  render(<View />);
  screen.rerender(
    <View>
      <Profiler id="app" onRender={() => frames.push(readFrame())}>
        <App services={phone} />
      </Profiler>
    </View>,
  );
  await runAction(() => {});
  return frames;
}
