export default function Presets({ presets, chosen, onChoose }) {
  return (
    <div className="presets">
      {presets.map(preset => (
        <button
          key={preset.name}
          type="button"
          data-tone={preset.tone}
          aria-pressed={preset.name === chosen}
          onClick={() => onChoose(preset)}
        >
          {preset.name}
        </button>
      ))}
    </div>
  );
}
