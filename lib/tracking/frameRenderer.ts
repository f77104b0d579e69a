import type { ExpoWebGLRenderingContext } from 'expo-gl';

import type { Size } from '@/domain/tracking/geometry';

import type { TextureTransform } from './orientation';
import type { TrackerFrame } from './trackerFrame';

export interface FrameRenderer {
  /** Draws the full upright frame to the screen. */
  drawPreview(): void;
  /** Returns the upright frame at the tracker's resolution. The next call overwrites its pixels. */
  readFrame(): TrackerFrame;
}

interface FrameRendererOptions {
  bindCameraTexture(): void;
  transform: TextureTransform;
  frameSize: Size;
}

// `position` is a normalized point of the upright frame. `verticalSign` is -1 for the screen, whose first row is at
// the bottom, and 1 for the read-back, so that `readPixels` returns the top row first.
const VERTEX_SHADER = `
attribute vec2 position;
uniform vec2 origin;
uniform vec2 xAxis;
uniform vec2 yAxis;
uniform float verticalSign;
varying vec2 textureCoordinate;
void main() {
  textureCoordinate = origin + position.x * xAxis + position.y * yAxis;
  gl_Position = vec4((2.0 * position - 1.0) * vec2(1.0, verticalSign), 0.0, 1.0);
}`;

// For the read-back, four bilinear samples average the 4 x 4 camera pixels under one tracker pixel.
const FRAGMENT_SHADER = `
precision highp float;
uniform sampler2D cameraTexture;
uniform vec2 sampleOffset;
varying vec2 textureCoordinate;
void main() {
  if (sampleOffset.x == 0.0) {
    gl_FragColor = vec4(texture2D(cameraTexture, textureCoordinate).rgb, 1.0);
    return;
  }
  vec2 mirroredOffset = vec2(sampleOffset.x, -sampleOffset.y);
  vec3 sum = texture2D(cameraTexture, textureCoordinate + sampleOffset).rgb
    + texture2D(cameraTexture, textureCoordinate - sampleOffset).rgb
    + texture2D(cameraTexture, textureCoordinate + mirroredOffset).rgb
    + texture2D(cameraTexture, textureCoordinate - mirroredOffset).rgb;
  gl_FragColor = vec4(sum / 4.0, 1.0);
}`;

const UNIT_SQUARE = new Float32Array([0, 0, 1, 0, 0, 1, 1, 1]);

function createProgram(gl: WebGLRenderingContext): WebGLProgram {
  const program = gl.createProgram();
  for (const [type, source] of [
    [gl.VERTEX_SHADER, VERTEX_SHADER],
    [gl.FRAGMENT_SHADER, FRAGMENT_SHADER],
  ] as const) {
    const shader = gl.createShader(type);
    if (!shader) throw new Error(`createShader failed for type ${type}`);
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
  }
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS)) {
    throw new Error(`Linking the camera program failed: ${gl.getProgramInfoLog(program)}`);
  }
  return program;
}

function createFramebuffer(gl: WebGLRenderingContext, { width, height }: Size): WebGLFramebuffer {
  const texture = gl.createTexture();
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, width, height, 0, gl.RGBA, gl.UNSIGNED_BYTE, null);
  const framebuffer = gl.createFramebuffer();
  gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
  gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.TEXTURE_2D, texture, 0);
  gl.bindFramebuffer(gl.FRAMEBUFFER, null);
  return framebuffer;
}

/** The GL objects belong to `gl` and are released with it. */
export function createFrameRenderer(gl: ExpoWebGLRenderingContext, options: FrameRendererOptions): FrameRenderer {
  const { bindCameraTexture, transform, frameSize } = options;
  const program = createProgram(gl);
  const framebuffer = createFramebuffer(gl, frameSize);
  const frame = { ...frameSize, pixels: new Uint8Array(frameSize.width * frameSize.height * 4) };

  // A getter ends expo-gl's batch, and between two batches Android's camera object can rebind ARRAY_BUFFER.
  const positionLocation = gl.getAttribLocation(program, 'position');
  gl.useProgram(program);
  gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
  gl.bufferData(gl.ARRAY_BUFFER, UNIT_SQUARE, gl.STATIC_DRAW);
  gl.enableVertexAttribArray(positionLocation);
  gl.vertexAttribPointer(positionLocation, 2, gl.FLOAT, false, 0, 0);
  for (const name of ['origin', 'xAxis', 'yAxis'] as const) {
    gl.uniform2f(gl.getUniformLocation(program, name), transform[name].x, transform[name].y);
  }
  const verticalSignLocation = gl.getUniformLocation(program, 'verticalSign');
  const sampleOffsetLocation = gl.getUniformLocation(program, 'sampleOffset');

  function drawFrame(target: WebGLFramebuffer | null, { width, height }: Size): void {
    const { xAxis, yAxis } = transform;
    const offsetPx = target ? 0.25 : 0;
    gl.bindFramebuffer(gl.FRAMEBUFFER, target);
    gl.viewport(0, 0, width, height);
    bindCameraTexture();
    // iOS maps a new texture for every frame, and the default filter needs mipmaps that it does not have.
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
    gl.uniform1f(verticalSignLocation, target ? 1 : -1);
    gl.uniform2f(
      sampleOffsetLocation,
      offsetPx * (xAxis.x / width + yAxis.x / height),
      offsetPx * (xAxis.y / width + yAxis.y / height),
    );
    gl.drawArrays(gl.TRIANGLE_STRIP, 0, 4);
  }

  return {
    drawPreview() {
      drawFrame(null, { width: gl.drawingBufferWidth, height: gl.drawingBufferHeight });
      gl.endFrameEXP();
    },
    readFrame() {
      drawFrame(framebuffer, frameSize);
      gl.readPixels(0, 0, frameSize.width, frameSize.height, gl.RGBA, gl.UNSIGNED_BYTE, frame.pixels);
      gl.bindFramebuffer(gl.FRAMEBUFFER, null);
      return frame;
    },
  };
}
