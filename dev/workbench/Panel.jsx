export default function Panel({ name, icon: Icon, title, trouble, children }) {
  return (
    <section className={`panel ${name}-panel`}>
      <h2>
        <Icon size={17} color="currentColor" aria-hidden />
        {title}
      </h2>
      {children}
      {trouble && (
        <p className="trouble" role="alert">
          {trouble}
        </p>
      )}
    </section>
  );
}
