/**
 * Runs in the page, and keeps in `sound` what it plays. A card's clip goes by its file's name, as "l_bet", and a joined
 * word by its number of samples.
 */
export function watchSound() {
  const sound = (window.sound = { started: [], heard: [], playing: new Set(), mostAtOnce: 0 });
  const names = new WeakMap();
  const { arrayBuffer } = Response.prototype;
  Response.prototype.arrayBuffer = async function () {
    const bytes = await arrayBuffer.call(this);
    names.set(bytes, this.url.match(/([^/.]+)[^/]*$/)[1]);
    return bytes;
  };
  const { decodeAudioData } = BaseAudioContext.prototype;
  BaseAudioContext.prototype.decodeAudioData = async function (bytes) {
    const buffer = await decodeAudioData.call(this, bytes);
    names.set(buffer, names.get(bytes));
    return buffer;
  };
  const { start, stop } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function () {
    const name = names.get(this.buffer) ?? this.buffer.length;
    sound.started.push(name);
    sound.mostAtOnce = Math.max(sound.mostAtOnce, sound.playing.add(this).size);
    this.addEventListener('ended', () => sound.playing.delete(this) && sound.heard.push(name));
    start.call(this);
  };
  AudioBufferSourceNode.prototype.stop = function () {
    sound.playing.delete(this);
    stop.call(this);
  };
}
