const StickerPicker = () => null;

export default StickerPicker;
