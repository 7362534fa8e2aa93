FROM debian:bookworm-slim
RUN apt-get update && apt-get install --yes --no-install-recommends kannel && rm -rf /var/lib/apt/lists/*
COPY kannel.conf smpp.conf start.sh /etc/school-wallet-kannel/
USER kannel
ENV KANNEL_INTERFACE=0.0.0.0
EXPOSE 13013
CMD ["bash", "/etc/school-wallet-kannel/start.sh"]
